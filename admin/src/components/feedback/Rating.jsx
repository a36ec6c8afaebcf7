import { Stars } from '../common/cells.jsx';

export function Rating({ rating: { stars, feedback }, children }) {
  return (
    <div className="flex max-w-lg flex-col gap-1 text-sm wrap-anywhere whitespace-pre-line">
      <Stars stars={stars} />
      {feedback && <p>{feedback}</p>}
      {children}
    </div>
  );
}
