import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scheme } from '../../api/types';
import { useToast } from '../../contexts/ToastContext';
import { useContactLinks } from '../../hooks/useContactLinks';
import { spacing } from '../../theme';
import { getOfficialHost } from '../../utils/officialSite';
import { Button, IconButton, Text } from '../common';

/** The site button exists only for an address that passes the government host rule. */
export function SchemeLinks({ scheme: { id, officialUrl, helpline } }: { scheme: Scheme }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { callPhone } = useContactLinks();
  const host = getOfficialHost(officialUrl);
  const helplineLabel = helpline && t('schemes.helpline', { phone: helpline });

  function openSite(siteHost: string) {
    openURL(officialUrl).catch(() =>
      showToast({ message: t('schemes.openFailed', { host: siteHost }), tone: 'error' }),
    );
  }

  return (
    <View style={styles.links}>
      <View style={styles.buttons}>
        {host && (
          <Button
            label={t('schemes.openSite')}
            aria-label={`${t('schemes.openSite')}: ${t(`schemes.items.${id}.name`)}`}
            icon="open-outline"
            variant="secondary"
            size="medium"
            onPress={() => openSite(host)}
            style={styles.siteButton}
          />
        )}
        {helplineLabel ? (
          <IconButton
            icon="call-outline"
            label={helplineLabel}
            onPress={() => callPhone(helpline)}
          />
        ) : null}
      </View>
      <View style={[styles.captions, !helpline && styles.centered]}>
        {[host?.replace(/^www\./, ''), helplineLabel].filter(Boolean).map((caption) => (
          <Text key={caption} variant="small" tone="muted" style={styles.caption}>
            {caption}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  siteButton: { flex: 1 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  centered: { justifyContent: 'center' },
  caption: { flexShrink: 1 },
});
