import { useSelector } from 'react-redux';
import { selectOnline } from '../store/deviceSlice.js';

export const useOnline = () => useSelector(selectOnline);
