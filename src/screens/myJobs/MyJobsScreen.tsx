import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { PagedListView, Screen, SegmentedControl } from '../../components/common';
import { FindJobsState } from '../../components/jobs/FindJobsState';
import { ApplicationCard } from '../../components/myJobs/ApplicationCard';
import { InvitationCard } from '../../components/myJobs/InvitationCard';
import { DroppedItems } from '../../components/offline/DroppedItems';
import { useLanguage } from '../../contexts/LanguageContext';
import { useApplications } from '../../hooks/useApplications';
import { useInvitations, usePendingInvitationCount } from '../../hooks/useInvitations';
import type { TabParamList } from '../../navigation/types';
import { describeList } from '../../speech/listSpeech';
import { describeApplication, describeInvitation } from '../../speech/progressSpeech';
import { useDroppedItemSpeech } from '../../speech/useDroppedItemSpeech';
import { attachAcceptedEngagements, sortActiveHiresFirst } from '../../utils/jobProgress';

const COMMAND_TYPES = { applied: ['apply', 'withdraw'], invitations: ['reply'] } as const;

export function MyJobsScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'MyJobs'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { items, ...applicationList } = useApplications();
  const invitations = useInvitations();
  const applications = {
    ...applicationList,
    items: items && sortActiveHiresFirst(attachAcceptedEngagements(items, invitations.items)),
  };
  const pendingCount = usePendingInvitationCount();
  const segment = route.params?.segment ?? 'applied';
  const getDroppedItemSpeech = useDroppedItemSpeech(COMMAND_TYPES[segment]);

  const emptyKey = segment === 'applied' ? 'noApplications' : 'noInvitations';
  const emptyTitle = t(`myJobs.${emptyKey}.title`);
  const emptyMessage = t(`myJobs.${emptyKey}.message`);
  const emptyState = (
    <FindJobsState
      icon={segment === 'applied' ? 'briefcase' : 'mail-open'}
      title={emptyTitle}
      message={emptyMessage}
    />
  );

  const getSpeech = () =>
    segment === 'applied'
      ? describeList(applications, language, {
          intro: t('myJobs.speech.applicationsIntro'),
          empty: [emptyTitle, emptyMessage],
          describeItem: (application) => describeApplication(application, language),
        })
      : describeList(invitations, language, {
          intro: t('myJobs.speech.invitationsIntro'),
          empty: [emptyTitle, emptyMessage],
          describeItem: (invitation) => describeInvitation(invitation, language),
        });

  return (
    <Screen
      scroll={false}
      title={t('myJobs.title')}
      getSpeech={() => [...getDroppedItemSpeech(), ...getSpeech()]}
      subheader={
        <SegmentedControl
          options={[
            { value: 'applied', label: t('myJobs.applied') },
            { value: 'invitations', label: t('myJobs.invitations'), badgeCount: pendingCount },
          ]}
          value={segment}
          onChange={(nextSegment) => navigation.setParams({ segment: nextSegment })}
        />
      }
    >
      {segment === 'applied' && (
        <PagedListView
          list={applications}
          getItemId={(application) => application.jobId}
          renderItem={({ item }) => <ApplicationCard application={item} />}
          header={<DroppedItems types={COMMAND_TYPES.applied} />}
          empty={emptyState}
        />
      )}
      {segment === 'invitations' && (
        <PagedListView
          list={invitations}
          getItemId={(invitation) => invitation.id}
          renderItem={({ item }) => <InvitationCard invitation={item} />}
          header={<DroppedItems types={COMMAND_TYPES.invitations} />}
          empty={emptyState}
        />
      )}
    </Screen>
  );
}
