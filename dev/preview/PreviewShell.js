import { ControlPanel } from './ControlPanel';
import './preview.css';
import { usePreview } from './previewState';

// A phone-sized frame beside the controls. In a narrow window a tab at the top opens them.
export function PreviewShell({ children }) {
  const alert = usePreview((state) => state.alert);

  return (
    <div className="desk">
      <main className="phone">
        {children}
        {alert && <SystemAlert {...alert} />}
      </main>
      <button className="tab opener" onClick={() => usePreview.setState({ isPanelOpen: true })}>
        Preview
      </button>
      <ControlPanel />
    </div>
  );
}

function SystemAlert({ title, message, cancelLabel, confirmLabel, answer }) {
  return (
    <div className="alert">
      <div role="alertdialog" aria-label={title}>
        <h2>{title}</h2>
        <p>{message}</p>
        <footer>
          <button onClick={() => answer(false)}>{cancelLabel}</button>
          <button onClick={() => answer(true)}>{confirmLabel}</button>
        </footer>
      </div>
    </div>
  );
}
