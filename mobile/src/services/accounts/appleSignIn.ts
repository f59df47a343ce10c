import { AuthRequest } from 'expo-auth-session';

import { AppError } from '@/domain/errors';

import { getResponseData } from '../api/client';
import type { AppleSignIn } from './types';

const REDIRECT_URI = 'creel://auth/apple';

/** Apple answers with a form post, which an app cannot receive, so the server relays it. */
export function createAppleSignIn(baseUrl: string): AppleSignIn {
  return {
    isAvailable: async (api) => (await getResponseData(api.GET('/auth/methods'))).apple,

    async signIn(api) {
      const request = new AuthRequest({ clientId: 'creel', redirectUri: REDIRECT_URI });
      const result = await request.promptAsync({
        authorizationEndpoint: `${baseUrl}/auth/apple/authorize`,
      });
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new AppError('apple_sign_in_failed', { cause: result.error });
      }
      if (result.type !== 'success') return null;
      const body = { code: result.params.code, codeVerifier: request.codeVerifier! };
      return getResponseData(api.POST('/auth/apple/token', { body }));
    },
  };
}
