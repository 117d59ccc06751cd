import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Employer } from '../api/types';

export type TabParamList = {
  Jobs: undefined;
  MyJobs: { segment?: 'applied' | 'invitations' } | undefined;
  Wallet: undefined;
  Schemes: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Language: undefined;
  SignIn: undefined;
  SignInCode: { phone: string; resendAfterSeconds: number };
  ProfileSetup: undefined;
  Suspended: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JobDetail: { jobId: string };
  Report: { targetType: 'job' | 'user'; targetId: string; targetName: string; employer: Employer };
  Notifications: undefined;
  EditProfile: undefined;
  ChangeLocation: undefined;
  AadhaarVerify: undefined;
  MyReports: undefined;
  Settings: undefined;
  BlockedEmployers: undefined;
  PrivacyNotice: undefined;
  About: undefined;
  DeleteAccount: undefined;
  Diary: undefined;
  DiaryEntry: { entryId: string } | { jobId: string };
  DiaryEntryForm: { entryId?: string };
  DiaryPayment: { entryId: string; paymentId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
