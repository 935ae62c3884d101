import {Dimensions} from 'react-native';

const TEXT_SELECTOR = '[dir], input:not([role=switch])';

// react-native-web passes no font scaling prop to the DOM, so they are read from
// the nearest component above the element that has `maxFontSizeMultiplier` or
// `allowFontScaling`.
const findScalingProps = element => {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    const props = fiber.memoizedProps;
    if (props?.maxFontSizeMultiplier || props?.allowFontScaling === false) {
      return props;
    }
    fiber = fiber.return;
  }
  return {};
};

const scaleText = (element, fontScale) => {
  const {
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
    adjustsFontSizeToFit,
  } = findScalingProps(element);
  const {fontSize, lineHeight} = getComputedStyle(element);

  const setScale = scale => {
    const {style, dataset} = element;
    style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
    dataset.fontScale = scale;
  };

  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier)
    : 1;
  setScale(scale);
  if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    setScale((scale * element.clientWidth) / (element.scrollWidth + 1));
  }
};

/** Imitates the phone's text size setting. `fontScale` 2 is 200%. */
export const emulateFontScale = fontScale => {
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() =>
    document
      .querySelectorAll(`:is(${TEXT_SELECTOR}):not([data-font-scale])`)
      .forEach(element => scaleText(element, fontScale)),
  ).observe(document.body, {childList: true, subtree: true});
};
