import { useTranslation } from '../../../localization/useTranslation';
import { makeStyles } from '../../../styles';
import { isOffered } from '../../../utils/staffActions';
import { PinMap } from '../../map';
import { Card, IconButton, Row, Stack, Text } from '../../ui';

/** Where the container goes: pin, address and instructions. */
export function JobSite({ job, onAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card flush>
      <PinMap pin={job} height={150} style={styles.map} />
      <Row align="flex-start" style={styles.words}>
        <Stack flex gap="xs">
          <Text selectable variant="strong">
            {job.address}
          </Text>
          <Text selectable variant={job.instructions ? 'body' : 'small'} color="quiet">
            {job.instructions || t('dispatch.job.noInstructions')}
          </Text>
        </Stack>
        {isOffered(job, 'details') && (
          <IconButton
            variant="soft"
            icon="edit-2"
            label={t('dispatch.action.details')}
            onPress={() => onAction('details', job)}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  map: { borderRadius: 0, borderWidth: 0 },
  words: { padding: space.md },
}));
