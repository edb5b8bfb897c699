import { useEffect, useState, type ComponentType } from "react";
import { Failed, Loading, Screen } from "@/ui";

interface Source {
  load: () => Promise<ComponentType>;
  loaded?: ComponentType;
}

/** A screen whose code the web app fetches on the first visit instead of at start. */
export function lazyScreen(load: Source["load"]): ComponentType {
  const source: Source = { load };
  return function Route() {
    "use no memo"; // The compiler would lift this component away from the source that it closes over.
    return <LazyScreen source={source} />;
  };
}

async function fetchScreen(source: Source): Promise<ComponentType> {
  return (source.loaded ??= await source.load());
}

// Not React.lazy: Suspense holds its fallback for 300 ms, and a failed fetch could never be retried.
function LazyScreen({ source }: { source: Source }) {
  const [{ Loaded, failed }, setState] = useState({ Loaded: source.loaded, failed: false });
  useEffect(() => {
    if (Loaded || failed) return;
    fetchScreen(source).then(
      (screen) => setState({ Loaded: screen, failed: false }),
      () => setState({ Loaded: undefined, failed: true }),
    );
  }, [source, Loaded, failed]);

  if (Loaded) return <Loaded />;
  if (!failed) return <Loading />;
  return (
    <Screen title="Updraft" compact>
      <Failed
        message="This screen could not be loaded. Check your connection."
        onRetry={() => setState({ Loaded: undefined, failed: false })}
      />
    </Screen>
  );
}
