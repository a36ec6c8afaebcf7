import { pageOf, recordReplies } from './replies.js';

export function createDriverController({ drivers }) {
  const { show, createAndShow, changeAndShow } = recordReplies('driver', drivers.read);

  return {
    show,
    list: pageOf('drivers', drivers.list),
    create: createAndShow(drivers.create),
    update: changeAndShow(drivers.update),
    setPhoto: changeAndShow(drivers.setPhoto),
    setPaused: changeAndShow(drivers.setPaused),
    moveToCar: changeAndShow(drivers.moveToCar),
    addAbsence: changeAndShow(drivers.addAbsence),
    removeAbsence: changeAndShow(drivers.removeAbsence),
    endShift: changeAndShow(drivers.endShift),
    deactivate: changeAndShow(drivers.deactivate),
    reactivate: changeAndShow(drivers.reactivate),

    async showPhoto(req, res) {
      const jpeg = await drivers.readPhoto(req.input.id);
      res.set({
        'Cache-Control': 'private, max-age=86400, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      });
      res.type('jpeg').send(jpeg);
    },
  };
}
