/**
 * What links start with: PUBLIC_URL, or else the address at which this request reached us. Anyone
 * can forge a Host header, so use it only for a link that staff send or that the caller gets back.
 */
export const publicOriginOf = (req) =>
  req.app.locals.publicOrigin ?? `${req.protocol}://${req.host}`;

/** Who at the desk books a ride, and where the links in its texts lead. */
export const deskOf = (req) => ({ actorId: req.user.id, linkOrigin: publicOriginOf(req) });
