import { addDays, todayIn } from './dates.js';
import { COMMUNITY_LIMITS } from './limits/communities.js';

/** From the most trusted down. Someone whom an organizer has put out has the role `removed`. */
export const MEMBER_ROLES = ['organizer', 'moderator', 'member'];
export const JUDGE_ROLES = ['organizer', 'moderator'];

export const isMemberRole = (role) => MEMBER_ROLES.includes(role);
export const isJudgeRole = (role) => JUDGE_ROLES.includes(role);

/** Whether this member's threads and adverts wait for approval. */
export const needsApproval = (role) => role !== 'organizer';

/** The first and last day on which a new advert may close, in the community's time zone. */
export const closingDays = (timeZone, now) => {
  const min = todayIn(timeZone, now);
  return { min, max: addDays(min, COMMUNITY_LIMITS.jobDays) };
};
