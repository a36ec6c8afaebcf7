export default {
  rider: {
    sending: 'Trying to alert dispatch…',
    sent: 'Dispatch has been alerted.',
    refused: 'Dispatch could not be alerted. Call them.',
  },
  driver: {
    ready: 'Silent alarm: hold for {{seconds}} seconds',
    waiting: 'Silent alarm: waiting to be sent',
    sent: 'Silent alarm: sent',
    hint: 'In danger? Hold the shield at the top for {{seconds}} seconds to alert dispatch in silence. A tick on it means that they have your alarm.',
  },
};
