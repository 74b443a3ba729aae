import { registerRootComponent } from 'expo';
import { Root } from '../Root';
import { PreviewShell } from './preview/PreviewShell';
import { standIns } from './preview/standIns';

function Preview() {
  return (
    <PreviewShell>
      <Root device={standIns} />
    </PreviewShell>
  );
}

registerRootComponent(Preview);
