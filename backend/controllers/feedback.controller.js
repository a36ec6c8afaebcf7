import { changeOnly, changeRide, pageOf } from './replies.js';

export const createFeedbackController = ({ feedback, rideNotes, rideReader }) => ({
  rate: changeRide(rideReader, feedback.rate),
  list: pageOf('feedback', feedback.list),
  setHandled: changeOnly(feedback.setHandled),
  addNote: changeOnly(rideNotes.add),
});
