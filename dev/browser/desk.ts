/** A phone frame. The app inside it draws the panel beside it. */
export function showDesk() {
  const time = new Date().toLocaleTimeString([], { timeStyle: 'short' });
  document.body.className = 'desk';
  const root = document.getElementById('root')!;
  root.innerHTML = `
    <div class="status-bar"><span>${time}</span><i class="island"></i><i class="battery"></i></div>
    <iframe title="Phone"></iframe>
    <div class="home-bar"></div>`;
  root.querySelector('iframe')!.src = location.href;
}
