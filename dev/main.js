const MIN_PANEL_WINDOW_WIDTH = 860;

// A wide window shows the panel, which loads this page again in a phone-sized
// frame. The frame keeps Dimensions, dialogs and sheets inside the phone.
const startPreview = async () => {
  const rootElement = document.getElementById('root');
  if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    const {mountWorkbench} = await import('./panel/mountWorkbench');
    mountWorkbench(rootElement);
  } else {
    const {mountApp} = await import('./preview/mountApp');
    await mountApp(rootElement);
  }
};

startPreview();
