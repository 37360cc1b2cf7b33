const {randomBytes} = require('node:crypto');
const http = require('node:http');

const PASSWORD = 'fresh powder all day';

/** Calls a server as the app would. It uses node:http, since jest-expo replaces `fetch`. */
function apiClient(url) {
  /** Gives `{status, body, headers}`, and rejects only when there is no answer. */
  function call(method, path, {token, body, headers} = {}) {
    const text = typeof body === 'object' ? JSON.stringify(body) : body;
    const options = {
      method,
      agent: false,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(text !== undefined && {
          'content-type': 'application/json',
          'content-length': Buffer.byteLength(text),
        }),
        ...headers,
      },
    };
    return new Promise((resolve, reject) => {
      const request = http.request(url + path, options, response => {
        const chunks = [];
        response.on('error', reject);
        response.on('data', chunk => chunks.push(chunk));
        response.on('end', () => {
          const bytes = Buffer.concat(chunks);
          const isJson = response.headers['content-type']?.includes('json');
          resolve({
            status: response.statusCode,
            headers: response.headers,
            body: isJson ? JSON.parse(bytes.toString()) : bytes,
          });
        });
      });
      request.on('error', reject).end(text);
    });
  }

  /** Gives the body, and throws on a refusal. */
  async function must(method, path, options) {
    const {status, body} = await call(method, path, options);
    if (status < 300) return body;
    throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
  }

  /** Gives `{token, user, recoveryCode, erasureKey, username, password}`. */
  async function register(displayName = 'Skier', fields = {}) {
    const body = {
      username: `skier-${randomBytes(5).toString('hex')}`,
      password: PASSWORD,
      displayName,
      level: 'intermediate',
      ...fields,
    };
    const answer = await must('POST', '/auth/register', {body});
    return {...answer, username: body.username, password: body.password};
  }

  async function befriend(asker, asked) {
    const {id} = await must('POST', '/friends/requests', {
      token: asker.token,
      body: {inviteCode: asked.user.inviteCode},
    });
    await must('POST', `/friends/requests/${id}/accept`, {token: asked.token});
  }

  return {url, call, must, register, befriend};
}

module.exports = {apiClient};
