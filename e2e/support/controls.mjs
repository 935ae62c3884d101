/** `root` is a page or a frame. A string `name` must match exactly. */
export const getControl = (root, role, name) =>
  root.getByRole(role, {name, exact: true});

export const pressButton = (root, name) =>
  getControl(root, 'button', name).click();
