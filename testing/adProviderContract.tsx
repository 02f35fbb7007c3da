import { act, render, screen } from '@testing-library/react-native';
import { Fragment } from 'react';

/**
 * The tests that every ad adapter must pass. `setUp({ fill })` gives the `provider`, with or without ads to
 * serve, and `dismiss()`, which closes the interstitial as a player would. An adapter with an Overlay needs
 * no `dismiss`: the house ad's close button is used.
 */
export function testAdProviderContract(setUp) {
  async function start(fill = true) {
    const { provider, dismiss } = setUp({ fill });
    const { Overlay } = provider;
    let closeHouseAd;
    const houseAd = (close) => {
      closeHouseAd = close;
      return null;
    };
    render(Overlay ? <Overlay houseAd={houseAd} /> : <Fragment />);
    const closed = jest.fn();
    const stopListening = provider.onClosed(closed);
    await provider.requestConsent();
    const showAd = async () => {
      await provider.loadInterstitial();
      await act(() => provider.show());
    };
    const closeAd = () => act(async () => (dismiss ?? closeHouseAd)());
    return { provider, closed, stopListening, showAd, closeAd };
  }

  test('the consent step answers yes or no', async () => {
    expect(await setUp({ fill: true }).provider.requestConsent()).toEqual(expect.any(Boolean));
  });

  test('with no ad to serve, load and show reject and nothing closes', async () => {
    const { provider, closed } = await start(false);
    await expect(provider.loadInterstitial()).rejects.toBeDefined();
    await expect(provider.show()).rejects.toBeDefined();
    expect(closed).not.toHaveBeenCalled();
  });

  test('show resolves while the ad is open, and onClosed fires once however often it is closed', async () => {
    const { closed, showAd, closeAd } = await start();
    await showAd();
    expect(closed).not.toHaveBeenCalled();
    await closeAd();
    await closeAd();
    expect(closed).toHaveBeenCalledTimes(1);
  });

  test('each load allows one show', async () => {
    const { provider, closed, showAd, closeAd } = await start();
    await expect(provider.show()).rejects.toBeDefined();
    await showAd();
    await closeAd();
    await expect(provider.show()).rejects.toBeDefined();
    await showAd();
    await closeAd();
    expect(closed).toHaveBeenCalledTimes(2);
  });

  test('a listener that was stopped hears nothing, and the others still do', async () => {
    const { provider, closed, stopListening, showAd, closeAd } = await start();
    const other = jest.fn();
    provider.onClosed(other);
    stopListening();
    await showAd();
    await closeAd();
    expect([closed.mock.calls.length, other.mock.calls.length]).toEqual([0, 1]);
  });

  test.each([true, false])('the banner takes room only if there is an ad (%s)', async (fill) => {
    const { Banner } = (await start(fill)).provider;
    render(<Banner houseAd="house ad" />);
    await act(async () => undefined);
    expect(screen.toJSON() !== null).toBe(fill);
  });
}
