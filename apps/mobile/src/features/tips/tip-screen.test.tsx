import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';
import { TIPS } from './tip-catalog';

describe('Tips', () => {
  it('shows an illustration for each of at least ten articles', async () => {
    await renderApp({ url: '/tips' });

    const illustrations = screen.getAllByRole('img', { includeHiddenElements: true });
    expect(illustrations.length).toBeGreaterThanOrEqual(10);
  });

  it('names a professional to see in every article', () => {
    for (const { stopAdvice } of TIPS) expect(stopAdvice).toMatch(/doctor/);
  });

  it('gives a source in every article', () => {
    expect(TIPS.filter(({ sources }) => sources.length === 0)).toEqual([]);
  });

  it('opens a source in the browser', async () => {
    const { links } = await renderApp({ url: '/tips/under-18s' });

    await press(/^British Mountaineering Council/);

    expect(links.openedUrls).toEqual([
      'https://thebmc.co.uk/en/should-u18s-use-campus-boards-finger-injuries',
    ]);
  });
});
