import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, type IconName, IconTile, Screen } from '../components/common';
import { PRIVACY_TOPICS, type PrivacyTopicId } from '../content/privacy';
import { spacing } from '../theme';

const TOPIC_ICONS: Record<PrivacyTopicId, IconName> = {
  device: 'phone-portrait-outline',
  backup: 'cloud-outline',
  sharing: 'share-outline',
  wishes: 'mail-outline',
  outside: 'notifications-outline',
  permissions: 'image-outline',
  purchase: 'key-outline',
  deletion: 'trash-outline',
};

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Datenschutz">
      <AppText variant="quote" centered style={styles.lead}>
        {'Was du schreibst,\nbleibt bei dir.'}
      </AppText>
      {PRIVACY_TOPICS.map(({ id, title, text }) => (
        <Card key={id}>
          <View style={styles.heading}>
            <IconTile name={TOPIC_ICONS[id]} />
            <AppText variant="bodyStrong" role="heading" style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText color="textSecondary">{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { marginVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
