import kebabCase from 'lodash/kebabCase';
import {createRoot} from 'react-dom/client';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/assets/palette';
import {Workbench} from './Workbench';
import './controls.css';
import './workbench.css';

const definePaletteVariables = () =>
  Object.entries(LIGHT_PALETTE).forEach(([token, lightColor]) =>
    document.documentElement.style.setProperty(
      `--${kebabCase(token)}`,
      `light-dark(${lightColor}, ${DARK_PALETTE[token]})`,
    ),
  );

export const mountWorkbench = rootElement => {
  definePaletteVariables();
  createRoot(rootElement).render(<Workbench />);
};
