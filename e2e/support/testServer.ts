import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {expect} from '@playwright/test';
import axios from 'axios';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface Mail {
  recipient: string;
  subject: string;
  text: string;
  code: string | null;
}

/** Starts the real server on a temporary database, with a mail sink and an adjustable clock. */
export async function startTestServer() {
  const child = spawn('poetry', ['run', 'python', '-m', 'dev.e2e_server'], {
    cwd: join(__dirname, '../../server'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [address] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit.then(([code]) =>
      Promise.reject(new Error(`the test server exited with code ${code}`)),
    ),
  ]);
  const url = new URL(address).origin;
  await expect(() => axios.get(`${url}/health`)).toPass();
  const control = axios.create({baseURL: `${url}/dev`});

  async function listMails(recipient: string) {
    const {data} = await control.get<Mail[]>('/mails');
    return data.filter(mail => mail.recipient === recipient);
  }

  return {
    url,
    listMails,
    reset: () => control.post('/reset'),
    loadDemoData: () => control.post('/demo-data'),
    addOperator: (email: string) =>
      control.post('/operators', null, {params: {email}}),
    freezeClock: () => control.post('/clock/freeze'),
    /** Moves the server's clock, runs every job and returns the new time. */
    async advanceClock(minutes: number) {
      const {data} = await control.post<string>('/clock', null, {
        params: {minutes},
      });
      return new Date(data);
    },
    /** Runs `requestCode` and returns the code that it causes to be mailed. */
    async receiveCode(email: string, requestCode: () => Promise<unknown>) {
      const listCodes = async () =>
        (await listMails(email)).flatMap(mail => mail.code ?? []);
      const earlierCount = (await listCodes()).length;
      await requestCode();
      await expect
        .poll(listCodes, {intervals: [25, 100]})
        .toHaveLength(earlierCount + 1);
      return (await listCodes())[0];
    },
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
