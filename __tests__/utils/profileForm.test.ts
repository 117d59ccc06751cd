import {
  NEW_PROFILE_VALUES,
  toProfileInput,
  type ProfileFormValues,
} from '../../src/utils/profileForm';

const values: ProfileFormValues = {
  ...NEW_PROFILE_VALUES,
  name: 'Sample Worker',
  trade: 'mason',
  position: { lat: 28.63, lng: 77.28 },
  locality: 'Laxmi Nagar',
};

describe('toProfileInput', () => {
  test('collapses spaces in the name', () => {
    expect(toProfileInput({ ...values, name: '  रमेश   कुमार ' }).name).toBe('रमेश कुमार');
  });

  test('drops the other trade when a listed trade is chosen', () => {
    expect(toProfileInput({ ...values, tradeOther: 'Cook' }).tradeOther).toBeNull();
  });

  test('omits a blank invite code', () => {
    expect(toProfileInput({ ...values, referralCode: ' ' }).referralCode).toBeUndefined();
  });

  test('masks an Aadhaar number typed as the invite code', () => {
    expect(
      toProfileInput({ ...values, referralCode: '9999 4105 7058' }).referralCode,
    ).not.toContain('4105');
  });
});
