import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invitation } from '../../api/types';
import { useReplyToInvitation, type InvitationReply } from '../../hooks/useInvitations';
import { ButtonPair, type ButtonProps } from '../common';
import { ReplySheet } from './ReplySheet';

interface ReplyButtonsProps {
  invitation: Invitation;
  size: ButtonProps['size'];
}

export function ReplyButtons({ invitation, size }: ReplyButtonsProps) {
  const { t } = useTranslation();
  const replyToInvitation = useReplyToInvitation();
  const [chosenReply, setChosenReply] = useState<InvitationReply | null>(null);

  function sendReply(reply: InvitationReply) {
    setChosenReply(null);
    void replyToInvitation(invitation, reply);
  }

  return (
    <View>
      <ButtonPair
        size={size}
        first={{
          label: t('myJobs.invitation.decline'),
          icon: 'close',
          variant: 'secondary',
          onPress: () => setChosenReply('declined'),
        }}
        second={{
          label: t('myJobs.invitation.accept'),
          icon: 'checkmark',
          onPress: () => setChosenReply('accepted'),
        }}
      />
      {chosenReply && (
        <ReplySheet
          reply={chosenReply}
          employerName={invitation.job.employer.name}
          onConfirm={() => sendReply(chosenReply)}
          onClose={() => setChosenReply(null)}
        />
      )}
    </View>
  );
}
