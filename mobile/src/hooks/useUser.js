import { useSelector } from 'react-redux';
import { selectUser } from '../store/sessionSlice.js';

export const useUser = () => useSelector(selectUser);
