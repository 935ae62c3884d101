export const putScene = (transaction, {id, name, icon, states}) =>
  transaction.putRecord('scenes', {
    id,
    name,
    icon,
    states,
    createdAt: transaction.getSnapshot().scenes[id]?.createdAt ?? Date.now(),
  });

export const removeLightFromScenes = (transaction, lightId) => {
  for (const scene of Object.values(transaction.getSnapshot().scenes)) {
    const states = scene.states.filter(state => state.lightId !== lightId);
    if (states.length < scene.states.length) {
      putScene(transaction, {...scene, states});
    }
  }
};

export const deleteScene = (transaction, id) =>
  transaction.deleteRecords('scenes', 'id == $0', id);
