import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Settings } from '../../api/types';
import { useToast } from '../../contexts/ToastContext';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { describeError } from '../../utils/errorText';
import { ListGroup, ListRow, SkeletonCards, SwitchRow } from '../common';

export function WorkSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const { data: savedSettings, error, refetch } = useSettings();
  const update = useUpdateSettings();
  // A switch moves at the tap, and moves back if the request fails.
  const settings = savedSettings && { ...savedSettings, ...(update.isPending && update.variables) };

  function saveSettings(change: Partial<Settings>) {
    update.mutate(change, {
      onError: (cause) => showErrorToast(cause, () => saveSettings(change)),
    });
  }

  if (!settings && !error) return <SkeletonCards count={2} compact />;
  return (
    <ListGroup>
      {!settings && (
        <ListRow
          icon="refresh"
          label={t('common.retry')}
          description={describeError(error, t)}
          onPress={() => void refetch()}
        />
      )}
      {settings && (
        <SwitchRow
          icon="notifications-outline"
          label={t('settings.jobAlerts')}
          description={t('settings.jobAlertsHint')}
          value={settings.jobAlertsEnabled}
          onChange={(jobAlertsEnabled) => saveSettings({ jobAlertsEnabled })}
        />
      )}
      {settings && (
        <SwitchRow
          icon="pause-circle-outline"
          label={t('settings.pauseInvitations')}
          description={t('settings.pauseInvitationsHint')}
          value={settings.invitationsPaused}
          onChange={(invitationsPaused) => saveSettings({ invitationsPaused })}
        />
      )}
      <ListRow
        icon="ban-outline"
        label={t('reports.blocked.title')}
        onPress={() => navigation.navigate('BlockedEmployers')}
      />
    </ListGroup>
  );
}
