import { Fragment } from 'react';
import { currentStop, legsOf } from '#domain/route.js';
import { useTranslation } from '../../localization/useTranslation';
import { space } from '../../styles';
import { Card, Icon, Row, Stack, Text, Touchable } from '../ui';
import { NavigateButton, NextStepButton } from './StopButtons';
import { StopHeading } from './StopHeading';
import { StopPills } from './StopPills';
import { legText } from './stopText';

/** A day's stops in order. Given `steps`, the stop that is under way or next has its buttons on its card. */
export function StopList({ stops, today, steps, onOpen }) {
  const { t } = useTranslation();
  const legs = legsOf(stops);
  const current = steps && currentStop(stops);

  return (
    <Stack gap={6}>
      {stops.map((job, index) => (
        <Fragment key={job.id}>
          {index > 0 && (
            <Row gap={6} style={LEG}>
              <Icon name="more-vertical" size={16} color="quiet" />
              <Text variant="small" color="quiet">
                {legText(t, legs[index - 1])}
              </Text>
            </Row>
          )}
          <Card selected={job === current}>
            <Touchable haptic="select" onPress={() => onOpen(job)}>
              <StopHeading job={job} place={index + 1} current={job === current}>
                {job === current && Boolean(job.instructions) && (
                  <Text variant="strong" numberOfLines={2}>
                    {job.instructions}
                  </Text>
                )}
                <Text variant="small" color="quiet" numberOfLines={2} style={ABOVE_PILLS}>
                  {[`#${job.number}`, job.containerCode, job.customerName].filter(Boolean).join(' · ')}
                </Text>
                <StopPills job={job} today={today} />
              </StopHeading>
            </Touchable>
            {job === current && (
              <Row wrap>
                <NavigateButton job={job} style={SHARED} />
                <NextStepButton job={job} steps={steps} style={SHARED} />
              </Row>
            )}
          </Card>
        </Fragment>
      ))}
    </Stack>
  );
}

const LEG = { paddingLeft: space.md + 11 };
const ABOVE_PILLS = { marginBottom: space.xs };
const SHARED = { flexGrow: 1 };
