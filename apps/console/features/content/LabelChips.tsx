export function LabelChips({ labels }: { labels: string[] }) {
  return (
    <ul className="flex flex-wrap gap-1.5 empty:hidden">
      {[...new Set(labels)].map((label) => (
        <li key={label} className="rounded-2xl border px-3 py-1 text-sm font-medium">
          {label}
        </li>
      ))}
    </ul>
  );
}
