import { LoaderCircle, type LucideIcon } from 'lucide-react';
import Link from 'next/link';
import type { ComponentProps } from 'react';

const VARIANT_CLASSES = {
  primary: 'bg-brand text-surface hover:bg-brand/90',
  secondary: 'border bg-surface text-ink hover:bg-canvas',
  tinted: 'bg-brand-tint text-brand hover:bg-brand/20',
  ghost: 'text-muted hover:bg-ink/5',
  danger: 'bg-rose text-surface hover:bg-rose/90',
  dangerGhost: 'text-rose hover:bg-rose-tint',
};

const SIZE_CLASSES = {
  regular: 'min-h-11 rounded-xl px-4',
  small: 'min-h-11 rounded-lg px-3 md:min-h-9',
  icon: 'size-11 rounded-lg md:size-9',
};

interface StyleProps {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  className?: string;
}

function getButtonClasses({ variant = 'primary', size = 'regular', className = '' }: StyleProps) {
  return `inline-flex shrink-0 items-center justify-center gap-1.5 text-sm font-semibold whitespace-nowrap transition-colors active:opacity-85 disabled:opacity-50 ${VARIANT_CLASSES[variant]} ${SIZE_CLASSES[size]} ${className}`;
}

type ButtonProps = StyleProps & ComponentProps<'button'> & { isLoading?: boolean };

export function Button({
  variant,
  size,
  icon: Icon,
  className,
  isLoading,
  disabled,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className={getButtonClasses({ variant, size, className })}
      disabled={disabled || isLoading}
      {...props}
    >
      {isLoading ? (
        <LoaderCircle className="size-4 animate-spin" />
      ) : (
        Icon && <Icon className="size-4" />
      )}
      {children}
    </button>
  );
}

export function IconButton({ label, ...props }: ButtonProps & { icon: LucideIcon; label: string }) {
  return <Button variant="ghost" size="icon" aria-label={label} title={label} {...props} />;
}

export function ButtonLink({
  variant,
  size,
  icon: Icon,
  className,
  children,
  ...props
}: StyleProps & ComponentProps<typeof Link>) {
  return (
    <Link className={getButtonClasses({ variant, size, className })} {...props}>
      {Icon && <Icon className="size-4" />}
      {children}
    </Link>
  );
}
