import { test } from 'node:test';
import { startJourneys } from './support/index.js';
import { doMainJob } from './support/main-job.js';

const journeys = await startJourneys();

test('the main job in Kenya, in English: sign in, open a stall, chat, buy, fulfil and rate', () =>
  doMainJob(journeys, { country: 'KE', language: 'en' }));

test('the main job in Senegal, in French', () => doMainJob(journeys, { country: 'SN', language: 'fr' }));

test('the main job in Egypt, in Arabic', () => doMainJob(journeys, { country: 'EG', language: 'ar' }));

test('the main job in Tanzania, in Swahili', () => doMainJob(journeys, { country: 'TZ', language: 'sw' }));
