import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { DAY, earlier, later, MINUTE } from '../../../domain/durations.js';
import { FIREPLACE_LIMITS } from '../../../domain/limits/fireplace.js';
import { withScratchPath } from '../../core/files.js';
import { Refusal } from '../../core/refusal.js';
import { findMedia } from '../media/store.js';
import { CONVERT_QUEUE, failVideo, publishVideo, queueConversion } from './publish.js';
import { makeRenditions } from './renditions.js';

const { convertMinutes, convertTries } = FIREPLACE_LIMITS;
// Beside converting, there is measuring, and copying the files in and out.
const CLAIM_MS = (convertMinutes + 10) * MINUTE;

const isWaiting = (ctx) => sql`status = 'processing' AND coalesce(claimed_until <= ${ctx.clock.now()}, true)`;

const claim = (ctx, id) =>
  ctx.db
    .updateTable('videos')
    .set({ claimedUntil: later(ctx.clock.now(), CLAIM_MS), tries: sql`tries + 1` })
    .where('id', '=', id)
    .where(isWaiting(ctx))
    .returningAll()
    .executeTakeFirst();

const convert = (ctx, video, signal) =>
  withScratchPath(ctx, async (folder) => {
    await mkdir(folder);
    const original = path.join(folder, 'original');
    const { fileKey } = await findMedia(ctx, video.sourceId);
    await pipeline(await ctx.files.read(fileKey), createWriteStream(original), { signal });
    await publishVideo(ctx, video, await makeRenditions(original, folder, signal));
  });

async function processVideo(ctx, id, stopping) {
  const video = !stopping.aborted && (await claim(ctx, id));
  if (!video) return;
  try {
    await convert(ctx, video, stopping);
  } catch (error) {
    if (error instanceof Refusal) return failVideo(ctx, id, error);
    // The fault is ours, so the sweep queues it again. Being stopped does not count as a try.
    if (!stopping.aborted) ctx.log.error({ err: error, videoId: id }, 'A video could not be converted');
    const tries = video.tries - Number(stopping.aborted);
    await ctx.db.updateTable('videos').set({ claimedUntil: null, tries }).where('id', '=', id).execute();
  }
}

/** The rows are the truth: a job is lost with a crash, and is in no backup. */
async function resumeWaitingVideos(ctx) {
  const waiting = await ctx.db
    .selectFrom('videos')
    .select(['id', 'tries', 'createdAt'])
    .where(isWaiting(ctx))
    .execute();
  for (const { id, tries, createdAt } of waiting) {
    const hasHadItsChance = tries >= convertTries || (tries > 0 && createdAt < earlier(ctx.clock.now(), DAY));
    await (hasHadItsChance ? failVideo(ctx, id, { code: 'video_not_converted' }) : queueConversion(ctx, id));
  }
}

export function startProcessing(app, ctx) {
  const stopping = new AbortController();
  app.addHook('onClose', async () => stopping.abort());
  const options = { policy: 'short', retryLimit: 0, expireInSeconds: CLAIM_MS / 1000 };
  ctx.jobs.define(CONVERT_QUEUE, options, (ctx, { id }) => processVideo(ctx, id, stopping.signal));
  ctx.jobs.every('minute', 'resume waiting videos', resumeWaitingVideos);
}
