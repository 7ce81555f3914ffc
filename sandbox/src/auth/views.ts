import type { Account } from './accounts.ts';
import { secondsLeft, type Authorization } from './authorizations.ts';

const JOINED_AT = '2021-04-12T09:30:00Z';

export const accountView = (account: Account): object => ({
  allow_tracking: false,
  beta: false,
  country_of_residence: null,
  created_at: JOINED_AT,
  default_organization: null,
  default_team: null,
  delinquent_at: null,
  email: account.email,
  federated: false,
  id: account.id,
  identity_provider: null,
  last_login: null,
  name: null,
  sms_number: null,
  suspended_at: null,
  two_factor_authentication: account.twoFactor ?? false,
  updated_at: JOINED_AT,
  verified: true,
});

/** Heroku shows a token whole only in the answer that creates it. */
function tokensView({ id, accessToken, refreshToken, createdAt }: Authorization, masked: boolean): object {
  const show = (token: string): string =>
    masked ? `${token.slice(0, 7)}**********${token.slice(-4)}` : token;
  return {
    access_token: accessToken && {
      expires_in: secondsLeft(accessToken),
      id: accessToken.id,
      token: show(accessToken.token),
    },
    refresh_token: refreshToken && { expires_in: null, id, token: show(refreshToken) },
    created_at: createdAt,
    updated_at: createdAt,
  };
}

export const authorizationView = (authorization: Authorization, { masked = true } = {}): object => ({
  ...tokensView(authorization, masked),
  client: null,
  description: authorization.description,
  grant: null,
  id: authorization.id,
  scope: authorization.scope,
  session: null,
  user: { ...authorization.account, full_name: null },
});

export const tokenView = (authorization: Authorization, grant: { code?: string; type?: string }): object => ({
  ...tokensView(authorization, false),
  authorization: { id: authorization.id },
  client: null,
  grant: { code: grant.code ?? '', type: grant.type },
  id: authorization.accessToken?.id,
  session: { id: authorization.id },
  user: { id: authorization.account.id },
});
