import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../test/test-server';

async function fetchPage(url, environment = {}) {
  const server = await createTestServer({ environment });
  return (await server.createClient().request({ url })).body;
}

describe.each(['/terms', '/privacy'])('GET %s', (url) => {
  it('names the operator from the configuration', async () => {
    const page = await fetchPage(url, {
      OPERATOR_NAME: 'Example Ltd',
      OPERATOR_ADDRESS: '1 Example Street',
      OPERATOR_EMAIL: 'help@example.com',
    });

    expect(page).toMatch(/Example Ltd.+1 Example Street.+mailto:help@example\.com/s);
  });

  it("escapes the operator's details", async () => {
    expect(await fetchPage(url, { OPERATOR_NAME: 'A <b> & C' })).toContain('A &lt;b&gt; &amp; C');
  });

  it('says so when no operator is configured', async () => {
    expect(await fetchPage(url)).toContain('has not published contact details');
  });
});
