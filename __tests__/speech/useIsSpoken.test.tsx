import { act, render } from '@testing-library/react-native';

import { ReadAloudContext, useIsSpoken } from '../../src/speech/ReadAloudContext';
import { ReadAloudPlayer } from '../../src/speech/ReadAloudPlayer';
import { createFakeSpeech } from '../support/fakeSpeech';

test('re-renders only the card that is spoken', async () => {
  const onRender = jest.fn();
  function SpokenCard({ id }: { id: string }) {
    onRender(id, useIsSpoken(id));
    return null;
  }
  const player = new ReadAloudPlayer(createFakeSpeech());
  render(
    <ReadAloudContext value={player}>
      <SpokenCard id="first" />
      <SpokenCard id="second" />
    </ReadAloudContext>,
  );
  onRender.mockClear();

  await act(async () => void player.play([{ id: 'first', text: 'Mason work' }], 'en'));

  expect(onRender.mock.calls).toEqual([['first', true]]);
});
