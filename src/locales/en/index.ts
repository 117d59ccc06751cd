import { aadhaar } from './aadhaar';
import { common } from './common';
import { deletion } from './deletion';
import { diary } from './diary';
import { errors } from './errors';
import { jobs } from './jobs';
import { myJobs } from './myJobs';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { offline } from './offline';
import { onboarding } from './onboarding';
import { privacy } from './privacy';
import { profile } from './profile';
import { reports } from './reports';
import { schemes } from './schemes';
import { settings } from './settings';
import { suspension } from './suspension';
import { trades } from './trades';
import { wallet } from './wallet';

export const en = {
  aadhaar,
  common,
  deletion,
  diary,
  errors,
  jobs,
  myJobs,
  navigation,
  notifications,
  offline,
  onboarding,
  privacy,
  profile,
  reports,
  schemes,
  settings,
  suspension,
  trades,
  wallet,
};
