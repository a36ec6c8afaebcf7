import { changeOnly, changeRide, pageOf } from './replies.js';

export const createFeedbackController = ({ feedback, rideNotes, rideReader }) => ({
  rate: changeRide(rideReader, feedback.rate),
  addLateText: changeRide(rideReader, feedback.addLateText),
  list: pageOf('feedback', feedback.list),
  setHandled: changeOnly(feedback.setHandled),
  addNote: changeOnly(rideNotes.add),
});
