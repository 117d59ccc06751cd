import { useMutation } from '@tanstack/react-query';

import { unwrap } from '../api/client';
import { getRetryAfterSeconds } from '../api/errors';
import { useApi } from '../contexts/ApiContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useSession } from '../contexts/SessionContext';

/** The server refuses a resend for this long while the last code is unused. */
const RESEND_INTERVAL_SECONDS = 30;

/** Sends a code to a phone. It also succeeds when a code was sent moments ago and is still valid. */
export function useRequestSignInCode() {
  const api = useApi();
  const { language } = useLanguage();
  return useMutation({
    async mutationFn(phone: string) {
      try {
        return await unwrap(api.POST('/auth/otp/request', { body: { phone, language } }));
      } catch (error) {
        const resendAfterSeconds = getRetryAfterSeconds(error) ?? Infinity;
        if (resendAfterSeconds > RESEND_INTERVAL_SECONDS) throw error;
        return { resendAfterSeconds };
      }
    },
  });
}

/** Verifies a code and starts the session. */
export function useVerifySignInCode(phone: string) {
  const api = useApi();
  const { language } = useLanguage();
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (code: string) =>
      signIn(await unwrap(api.POST('/auth/otp/verify', { body: { phone, code, language } }))),
  });
}
