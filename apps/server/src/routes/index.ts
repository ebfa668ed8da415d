import type { RouteRegistrar } from '../http/route';
import { registerCreateChallenge } from './create-challenge';
import { registerCreateIdentity } from './create-identity';
import { registerDeleteIdentityData } from './delete-identity-data';
import { registerDeleteIdentity } from './delete-identity';
import { registerDeleteRun } from './delete-run';
import { registerGetAppleAppSiteAssociation } from './get-apple-app-site-association';
import { registerGetAssetLinks } from './get-asset-links';
import { registerGetChallengePage } from './get-challenge-page';
import { registerGetChallenge } from './get-challenge';
import { registerGetDistributions } from './get-distributions';
import { registerGetFont } from './get-font';
import { registerGetHealth } from './get-health';
import { registerGetLeaderboard } from './get-leaderboard';
import { registerGetOpenApiDocument } from './get-openapi-document';
import { registerGetSentChallenges } from './get-sent-challenges';
import { registerSubmitRun } from './submit-run';
import { registerUpdateIdentity } from './update-identity';

export const ROUTE_REGISTRARS: RouteRegistrar[] = [
  registerCreateChallenge,
  registerCreateIdentity,
  registerDeleteIdentityData,
  registerDeleteIdentity,
  registerDeleteRun,
  registerGetAppleAppSiteAssociation,
  registerGetAssetLinks,
  registerGetChallengePage,
  registerGetChallenge,
  registerGetDistributions,
  registerGetFont,
  registerGetHealth,
  registerGetLeaderboard,
  registerGetOpenApiDocument,
  registerGetSentChallenges,
  registerSubmitRun,
  registerUpdateIdentity,
];
