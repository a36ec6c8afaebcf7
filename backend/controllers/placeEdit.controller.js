import { changeOnly, pageOf, recordReplies } from './replies.js';

export function createPlaceEditController({ placeEdits }) {
  const { show, createAndShow, changeAndShow } = recordReplies('place', placeEdits.read);

  return {
    show,
    list: pageOf('places', placeEdits.list),
    create: createAndShow(placeEdits.create),
    update: changeAndShow(placeEdits.update),
    remove: changeOnly(placeEdits.remove),
  };
}
