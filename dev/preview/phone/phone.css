@import '../fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 24px;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so override the element that measures them. */
body > [style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/*
 * On a phone, a covered screen keeps its layout. The web navigator removes it, so a list there
 * would measure rows of no height and mount all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 28px;
  font: 600 14px Inter;
}

.status-bar i {
  width: 18px;
  height: 18px;
  background: currentColor;
}

.network-icon {
  margin-left: auto;
  mask: url('lucide-static/icons/signal.svg') center / 15px no-repeat;
}

.is-offline .network-icon {
  mask-image: url('lucide-static/icons/plane.svg');
}

.battery-icon {
  mask: url('lucide-static/icons/battery-full.svg') center / contain;
}

.home-indicator {
  inset: auto 34% 6px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}
