import {useSyncExternalStore} from 'react';
import {PREVIEW_READY_EVENT, createUrlWithOption} from '../preview/options';
import {Panel} from './Panel';

const subscribeToPreview = listener => {
  window.addEventListener(PREVIEW_READY_EVENT, listener);
  return () => window.removeEventListener(PREVIEW_READY_EVENT, listener);
};

export const Workbench = () => {
  const preview = useSyncExternalStore(
    subscribeToPreview,
    () => window.preview,
  );
  return (
    <div className="workbench">
      <div className="phone">
        <iframe title="Duskline" src={createUrlWithOption('insets', '1')} />
      </div>
      <aside className="panel" aria-label="Simulator">
        {preview ? (
          <Panel simulator={window.simulator} preview={preview} />
        ) : (
          <p className="hint">Starting the app…</p>
        )}
      </aside>
    </div>
  );
};
