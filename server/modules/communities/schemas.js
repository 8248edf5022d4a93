import { COMMUNITY_LIMITS } from '../../../domain/limits/communities.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';

export const communityEssentials = {
  name: s.filledText(COMMUNITY_LIMITS.nameLength),
  topic: s.filledText(COMMUNITY_LIMITS.topicLength),
};
export const communityOptions = { coverUrl: s.nullable(s.mediaUrl), timeZone: s.text(60) };

export const threadInput = { text: s.filledText(COMMUNITY_LIMITS.textLength) };
export const jobInput = {
  title: s.filledText(COMMUNITY_LIMITS.jobTitleLength),
  description: s.filledText(COMMUNITY_LIMITS.textLength),
  location: s.filledText(COMMUNITY_LIMITS.locationLength),
  closesOn: s.plainDate,
};

const communityFields = {
  id: s.string,
  name: s.string,
  topic: s.string,
  coverUrl: s.nullable(s.string),
  country: s.nullable(s.string),
  timeZone: s.string,
  memberCount: s.number,
  role: s.nullable(s.string),
  queueCount: s.number,
};
export const listedCommunity = s.record(communityFields);

const ids = s.array(s.string);
export const community = s.record({ ...communityFields, organizerIds: ids, moderatorIds: ids, memberIds: ids });

export const member = s.record({ ...person.properties, role: s.string });

const entryFields = {
  id: s.string,
  communityId: s.string,
  community: listedCommunity,
  status: s.string,
  isRejected: s.boolean,
  rejectionReason: s.string,
  createdAt: s.dateTime,
};

export const thread = s.record({
  ...entryFields,
  threadId: s.nullable(s.string),
  authorId: s.string,
  author: person,
  text: s.string,
  replyCount: s.number,
  isHidden: s.boolean,
});

export const job = s.record({
  ...entryFields,
  posterId: s.string,
  poster: person,
  title: s.string,
  description: s.string,
  location: s.string,
  closesOn: s.string,
});
