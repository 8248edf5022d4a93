export const COMMUNITY_LIMITS = {
  nameLength: 60,
  topicLength: 300,
  textLength: 3000,
  jobTitleLength: 100,
  locationLength: 100,
  jobDays: 365,
  foundedPerUser: 10,
  memberIdsShown: 200,
};
