import type { ReactNode } from 'react';
import { useAnswer } from '../../account/useAnswer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { describeFailure } from '../../services/api/failure';
import { copyText } from '../../services/clipboard';
import { useOpenApp } from '../apps/OpenApp';

/** What a release's release command printed. */
export function OutputSheet({ version, onClose }: { version: number; onClose: () => void }): ReactNode {
  const { id } = useOpenApp();
  const { value, failure } = useAnswer((client) => client.getReleaseOutput({ app: id, params: { version } }));
  const text = value?.text?.trimEnd();
  return (
    <Sheet title={`Output of v${version}`} onClose={onClose}>
      {failure && <Banner tone="danger" message={describeFailure(failure)} />}
      {!failure && !text && (
        <Text color="muted">{value ? 'Heroku has no output for this release.' : 'Loading the output'}</Text>
      )}
      {text && (
        <>
          {value?.isCut && <Text color="muted">The output is long, so this is only its end.</Text>}
          <Text variant="mono" selectable>
            {text}
          </Text>
          <Button label="Copy" icon="copy" look="plain" onPress={() => copyText(text)} />
        </>
      )}
    </Sheet>
  );
}
