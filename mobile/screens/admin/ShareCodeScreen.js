import { View } from 'react-native';
import { Screen } from '../../components/common';
import { QrCode } from '../../components/setup/QrCode';
import { Button, Card, Row, Stack, Text } from '../../components/ui';
import { useSession } from '../../hooks';
import { useShare } from '../../hooks/useShare';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';

export default function ShareCodeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, joinCode, link } = useSession().business;
  const { share, copy } = useShare();
  const message = t('setup.share.message', { business: name, link, code: joinCode });
  const footer = (
    <Row>
      <Button flex variant="secondary" icon="copy" title={t('setup.share.copy')} onPress={() => copy(link)} />
      <Button flex icon="share-2" title={t('common.share')} onPress={() => share(message)} />
    </Row>
  );

  return (
    <Screen title={t('setup.share.title')} subtitle={name} footer={footer}>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t('setup.share.qr')} style={styles.qr}>
          <QrCode text={link} size={220} />
        </View>
        <Stack gap={0} align="center">
          <Text variant="label" color="quiet">
            {t('auth.join.customer.code')}
          </Text>
          <Text selectable variant="hero" maxFontSizeMultiplier={1.3} style={styles.code}>
            {joinCode}
          </Text>
        </Stack>
        <Text selectable variant="small" color="quiet" align="center" style={styles.link}>
          {link}
        </Text>
      </Card>
      <Text color="quiet" align="center">
        {t('setup.share.hint')}
      </Text>
    </Screen>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  card: { alignItems: 'center' },
  qr: { borderRadius: radius.md, overflow: 'hidden' },
  code: { letterSpacing: 6, paddingLeft: 6 },
  link: { maxWidth: '100%' },
}));
