import { createShareSnapshot, formatShareCode } from '@hangboard/core';
import { buildPlan } from '@hangboard/core/testing';
import { describe, expect, it } from 'vitest';

import { buildCustomBoard, JPEG_BYTES, postShare, putPhoto } from '../../test/requests';
import { createTestServer } from '../../test/test-server';

async function sharePlan(planOverrides = {}, board = null) {
  const server = await createTestServer();
  const owner = await server.signIn();
  if (board) await putPhoto(owner, board.photoFileName);
  const snapshot = createShareSnapshot(buildPlan(planOverrides), board);
  const share = (await postShare(owner, snapshot)).json();
  return { server, owner, snapshot, share, code: share.code, friend: server.createClient() };
}

describe('API', () => {
  it('gives the snapshot to a friend without an account', async () => {
    const { friend, code, snapshot } = await sharePlan();

    const response = await friend.request({ url: `/shares/${code.toLowerCase()}` });

    expect(response.json()).toEqual({ code, snapshot });
  });

  it('gives the photo of a custom board to a friend', async () => {
    const { friend, code } = await sharePlan({}, buildCustomBoard());

    expect((await friend.request({ url: `/shares/${code}/photo` })).rawPayload).toEqual(JPEG_BYTES);
  });

  it('refuses to share a photo that belongs to another account', async () => {
    const { server, snapshot } = await sharePlan({}, buildCustomBoard());

    expect((await postShare(await server.signIn(), snapshot)).json().code).toBe('photoMissing');
  });

  it('gives the same code when a request is repeated', async () => {
    const { owner, snapshot, code } = await sharePlan();

    expect((await postShare(owner, snapshot)).json().code).toBe(code);
  });

  it('publishes no field that the snapshot format lacks', async () => {
    const { owner, friend, snapshot } = await sharePlan();
    const plan = { ...snapshot.plan, name: 'Other', bodyWeightKg: 70 };
    const { code } = (await postShare(owner, { ...snapshot, plan })).json();

    const response = await friend.request({ url: `/shares/${code}` });

    expect(response.json().snapshot.plan).toEqual({ ...snapshot.plan, name: 'Other' });
  });

  it('lists only the shares of the account', async () => {
    await sharePlan();
    const { owner, share } = await sharePlan();

    expect((await owner.request({ url: '/shares' })).json()).toEqual({ shares: [share] });
  });

  it('replies "Code not found." after the owner revokes a share', async () => {
    const { owner, friend, code } = await sharePlan();

    await owner.request({ method: 'DELETE', url: `/shares/${code}` });

    const response = await friend.request({ url: `/shares/${code}` });
    expect([response.statusCode, response.json().message]).toEqual([404, 'Code not found.']);
  });

  it('does not let another account revoke a share', async () => {
    const { server, friend, code } = await sharePlan();

    await (await server.signIn()).request({ method: 'DELETE', url: `/shares/${code}` });

    expect((await friend.request({ url: `/shares/${code}` })).statusCode).toBe(200);
  });

  it('logs no share code', async () => {
    const { server, friend, code } = await sharePlan();

    await friend.request({ url: `/s/${code}` });

    expect(server.logLines.join()).toContain('/s/:code');
    expect(server.logLines.join()).not.toContain(code);
  });
});

describe('page', () => {
  it('shows the plan, its code and a link into the app', async () => {
    const { friend, share, code } = await sharePlan();

    const { body } = await friend.request({ url: share.url });

    expect(body).toContain('<h1>Winter strength</h1>');
    expect(body).toContain(formatShareCode(code));
    expect(body).toContain(`href="hangboard://s/${code}">Open in app`);
  });

  it('shows the picture of a built-in board', async () => {
    const { friend, share } = await sharePlan();
    const { body } = await friend.request({ url: share.url });

    const image = await friend.request({ url: body.match(/<img.* src="(.+?)"/)[1] });

    expect(image.rawPayload.toString('latin1', 8, 12)).toBe('WEBP');
  });

  it('keeps markup in a plan name as text', async () => {
    const { friend, share } = await sharePlan({ name: '"><script>alert(1)</script>' });

    const { body } = await friend.request({ url: share.url });

    expect(body).toContain('&lt;script&gt;');
    expect(body).not.toContain('<script>');
  });

  it('allows no script from another origin', async () => {
    const { friend, share } = await sharePlan();

    const { headers } = await friend.request({ url: share.url });

    expect(headers['content-security-policy']).toContain("script-src 'self'");
  });

  it('explains an unknown code', async () => {
    const client = (await createTestServer()).createClient();

    expect((await client.request({ url: '/s/00000000' })).body).toContain('Code not found.');
  });
});

describe('association files', () => {
  it('assigns share links to the iOS app', async () => {
    const { app } = await createTestServer({ environment: { APPLE_TEAM_ID: 'TEAM123456' } });

    const response = await app.inject('/.well-known/apple-app-site-association');

    expect(response.json().applinks.details).toEqual([
      { appIDs: ['TEAM123456.app.hangboard.planner'], components: [{ '/': '/s/*' }] },
    ]);
  });

  it('lists each Android signing certificate', async () => {
    const environment = { ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:01, BB:02' };
    const { app } = await createTestServer({ environment });

    const response = await app.inject('/.well-known/assetlinks.json');

    expect(response.json()[0].target.sha256_cert_fingerprints).toEqual(['AA:01', 'BB:02']);
  });
});
