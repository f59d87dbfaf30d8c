import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { DeferredChildren } from './DeferredChildren';

function Row({ text, onRender }: { text: string; onRender: (text: string) => void }) {
  onRender(text);
  return <Text>{text}</Text>;
}

test('mounts the children after initialCount in a second commit', () => {
  const events: string[] = [];

  render(
    <Profiler id="rows" onRender={() => events.push('commit')}>
      <DeferredChildren initialCount={1}>
        <Row text="first" onRender={(text) => events.push(text)} />
        <Row text="second" onRender={(text) => events.push(text)} />
      </DeferredChildren>
    </Profiler>,
  );

  expect(events.indexOf('second')).toBeGreaterThan(events.indexOf('commit'));
  expect(screen.getByText('second')).toBeOnTheScreen();
});
