import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvitationReply } from '../../hooks/useInvitations';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme';
import { ConfirmSheet, IconTile, Text, type IconName } from '../common';

interface ReplySheetProps {
  reply: InvitationReply;
  employerName: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Lists what `reply` discloses. It must agree with the server's disclosure rule. */
export function ReplySheet({ reply, employerName, onConfirm, onClose }: ReplySheetProps) {
  const { t } = useTranslation();
  const isVerified = useProfile().data?.aadhaarVerified;

  const disclosures: { icon: IconName; text: string }[] = [
    { icon: 'person', text: t('myJobs.reply.nameAndTrade') },
    isVerified
      ? { icon: 'shield-checkmark', text: t('myJobs.reply.verified') }
      : { icon: 'shield-outline', text: t('myJobs.reply.notVerified') },
  ];
  if (reply === 'accepted') disclosures.push({ icon: 'call', text: t('myJobs.reply.phone') });
  const title = t(`myJobs.reply.${reply}Title`, { employer: employerName });
  const exclusions = t(`myJobs.reply.${reply}Never`);

  return (
    <ConfirmSheet
      visible
      title={title}
      confirmLabel={t(`myJobs.invitation.${reply === 'accepted' ? 'accept' : 'decline'}`)}
      getSpeech={() => [{ text: title }, ...disclosures, { text: exclusions }]}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <View role="list" style={styles.list}>
        {disclosures.map(({ icon, text }) => (
          <View key={icon} role="listitem" style={styles.row}>
            <IconTile icon={icon} size="sm" shape="circle" />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="muted">
        {exclusions}
      </Text>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
