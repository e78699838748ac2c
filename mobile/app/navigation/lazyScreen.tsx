import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ComponentType } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { crashReports } from '@/lib/device/crashReports';

export type LazyScreen<Props> = ComponentType<Props> & { preload: () => Promise<void> };

function WayBack() {
  const navigation = use(NavigationContext);
  return navigation?.canGoBack() && <Button label="Back" variant="plain" onPress={navigation.goBack} />;
}

/**
 * Keeps a screen's code off the start-up path. Unlike `React.lazy`, a preloaded screen draws in the same frame
 * with no fallback, and a failed load can be tried again.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): LazyScreen<Props> {
  let code: { default: ComponentType<Props> } | undefined;

  async function preload() {
    code ??= await load();
  }

  function Screen(props: Props) {
    const [loaded, setLoaded] = useState(code);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (loaded || failed) return;
      preload().then(
        () => setLoaded(code),
        (error: unknown) => {
          crashReports.record(error);
          setFailed(true);
        },
      );
    }, [loaded, failed]);

    if (loaded) return <loaded.default {...props} />;
    if (!failed) return null;
    return (
      <Page>
        <EmptyState
          icon="cloud-offline-outline"
          title="This screen did not load"
          hint="Check your connection, then try again."
          action={{ label: 'Try again', onPress: () => setFailed(false) }}
        >
          <WayBack />
        </EmptyState>
      </Page>
    );
  }

  return Object.assign(Screen, { preload });
}
