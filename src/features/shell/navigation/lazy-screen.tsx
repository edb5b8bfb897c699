import { useEffect, useState, type ComponentType } from "react";
import { Failed, Loading, Screen } from "@/ui";

interface Source<Props> {
  load: () => Promise<ComponentType<Props>>;
  loaded?: ComponentType<Props>;
}

/** A screen whose code the web app fetches on the first visit instead of at start. */
export function lazyScreen<Props extends object>(load: Source<Props>["load"]): ComponentType<Props> {
  const source: Source<Props> = { load };
  return function Route(props: Props) {
    "use no memo"; // The compiler would lift this component away from the source that it closes over.
    return <LazyScreen source={source} props={props} />;
  };
}

async function fetchScreen<Props>(source: Source<Props>): Promise<ComponentType<Props>> {
  return (source.loaded ??= await source.load());
}

// Not React.lazy: Suspense holds its fallback for 300 ms, and a failed fetch could never be retried.
function LazyScreen<Props extends object>({ source, props }: { source: Source<Props>; props: Props }) {
  const [{ Loaded, failed }, setState] = useState({ Loaded: source.loaded, failed: false });
  useEffect(() => {
    if (Loaded || failed) return;
    fetchScreen(source).then(
      (screen) => setState({ Loaded: screen, failed: false }),
      () => setState({ Loaded: undefined, failed: true }),
    );
  }, [source, Loaded, failed]);

  if (Loaded) return <Loaded {...props} />;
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
