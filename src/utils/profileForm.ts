import type { Profile, ProfileInput, Trade } from '../api/types';
import type { Position } from '../services/types';
import { maskAadhaarNumbers } from './aadhaar';
import { parseWholeNumber } from './digits';

export const MAX_LENGTHS = { name: 80, tradeOther: 60, locality: 100, referralCode: 200 } as const;
export const EXPERIENCE_RANGE = { min: 0, max: 60 } as const;
export const WAGE_RANGE = { min: 100, max: 5000 } as const;

/** The profile as it is being typed. */
export interface ProfileFormValues {
  name: string;
  trade: Trade | null;
  tradeOther: string;
  experienceYears: string;
  expectedWage: string;
  position: Position | null;
  locality: string;
  referralCode: string;
}

export const NEW_PROFILE_VALUES: ProfileFormValues = {
  name: '',
  trade: null,
  tradeOther: '',
  experienceYears: '2',
  expectedWage: '600',
  position: null,
  locality: '',
  referralCode: '',
};

/** Whether position is inside the bounding box that the server accepts. */
export function isInIndia({ lat, lng }: Position): boolean {
  return lat >= 6 && lat <= 38 && lng >= 68 && lng <= 98;
}

export function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function maskProfileValues(values: ProfileFormValues): ProfileFormValues {
  return {
    ...values,
    name: maskAadhaarNumbers(values.name),
    tradeOther: maskAadhaarNumbers(values.tradeOther),
    locality: maskAadhaarNumbers(values.locality),
    referralCode: maskAadhaarNumbers(values.referralCode),
  };
}

export function toProfileFormValues(profile: Profile): ProfileFormValues {
  return {
    name: profile.name,
    trade: profile.trade,
    tradeOther: profile.tradeOther ?? '',
    experienceYears: String(profile.experienceYears),
    expectedWage: String(profile.expectedWage),
    position: { lat: profile.lat, lng: profile.lng },
    locality: profile.locality,
    referralCode: '',
  };
}

/** Converts values that have passed validation, and masks Aadhaar numbers in them. */
export function toProfileInput(values: ProfileFormValues): ProfileInput {
  const { trade, position, ...text } = maskProfileValues(values);
  if (!trade || !position) throw new Error('toProfileInput requires trade and position');
  return {
    name: collapseSpaces(text.name),
    trade,
    tradeOther: trade === 'other' ? collapseSpaces(text.tradeOther) : null,
    experienceYears: parseWholeNumber(text.experienceYears),
    expectedWage: parseWholeNumber(text.expectedWage),
    lat: position.lat,
    lng: position.lng,
    locality: collapseSpaces(text.locality),
    referralCode: text.referralCode.trim() || undefined,
  };
}
