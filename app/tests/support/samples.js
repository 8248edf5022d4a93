// Sends the app's requests to sample-server.mjs. Import it after ./device and before anything from src/.
import { fork } from 'node:child_process';
import path from 'node:path';
import axios from 'axios';
import { Platform } from 'react-native';

const answering = new Map();
const underWay = new Set();
let child;
let asked = 0;

const answerTo = (id) => new Promise((resolve) => answering.set(id, resolve));

axios.defaults.adapter = async (config) => {
  const id = ++asked;
  const body = config.data && JSON.parse(config.data);
  const answer = answerTo(id);
  underWay.add(answer);
  child.send({ id, method: config.method.toUpperCase(), path: axios.getUri({ ...config, baseURL: '' }), body });
  const { status, type, data } = await answer;
  underWay.delete(answer);
  return { status, data, config, headers: { 'content-type': type } };
};

/** Resolves to `{user, ids, chatIds, styles}`. */
export const startSamples = () => {
  child = fork(path.join(__dirname, 'sample-server.mjs'), {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    execArgv: [],
  });
  child.on('message', (message) => answering.get(message.id)(message));
  const failure = new Promise((_, reject) => child.once('exit', () => reject(new Error('The sample server stopped'))));
  return Promise.race([answerTo('ready'), failure]);
};

export const stopSamples = () => new Promise((resolve) => child.once('exit', resolve).disconnect());

/** Waits for the requests under way, and says whether there were any. */
export const answersArrive = async () => (await Promise.all(underWay)).length > 0;
