html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}

#root * {
  scrollbar-width: none;
}

.desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e7eaee;
  font:
    600 14px system-ui,
    sans-serif;
}

.desk #root {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid #0b0f17;
  border-radius: 52px;
  background: #fff;
  color: #111827;
  box-shadow: 0 24px 60px rgb(17 24 39 / 25%);
}

.desk.dark #root {
  background: #111827;
  color: #f9fafb;
}

.desk iframe {
  flex: 1;
  border: 0;
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 44px;
}

.island {
  width: 110px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}

.battery {
  width: 22px;
  height: 9px;
  padding: 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentColor content-box;
}

.home-bar {
  width: 130px;
  height: 5px;
  margin: 8px auto;
  border-radius: 3px;
  background: currentColor;
}

/* On a phone a covered screen keeps its size. With none, a list finds that all
   its rows fit, draws them all and forgets how far it was scrolled. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser would take a sideways swipe inside a scroller for itself. */
[data-testid='swipeable'] * {
  touch-action: pan-y;
}
