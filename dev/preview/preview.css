html {
  font:
    15px/1.35 Pretendard-Medium,
    system-ui,
    sans-serif;
  color: #16172b;
}

/* Native text behaviour that react-native-web lacks. */
body {
  word-break: keep-all;
}
[dir='auto'] {
  min-width: 0;
  max-width: 100%;
}
textarea {
  field-sizing: content;
}
input,
textarea {
  outline: none;
}

button,
select {
  font: inherit;
  color: inherit;
}
strong {
  display: block;
  font-family: Pretendard-Bold, system-ui, sans-serif;
  font-weight: normal;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  padding-left: 34px;
  font-family: Pretendard-Bold, system-ui, sans-serif;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-card {
  position: fixed;
  inset-inline: 8px;
  z-index: 10001;
  overflow: hidden;
  border-radius: 22px;
  background: #fff;
  box-shadow: 0 8px 32px #0f102059;
}
.system-card button {
  border: 0;
  background: none;
  cursor: pointer;
}
.system-actions {
  display: flex;
  border-top: 1px solid #dcddea;
}
.system-actions button {
  flex: 1;
  min-height: 44px;
  color: #3f34c0;
}
.notification {
  top: 8px;
}
.notification-content {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 14px;
  text-align: left;
}
.share-sheet {
  bottom: 24px;
}
.share-sheet p {
  margin: 20px;
  white-space: pre-line;
}

aside {
  display: none;
}

@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #d9dae8;
  }

  /* Containment clips fixed elements to the body and positions them within it. */
  html body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 40px;
    contain: paint;
    box-shadow:
      0 0 0 8px #16172b,
      0 24px 60px #16172b55;
  }
  .notification {
    top: 47px;
  }

  aside {
    display: block;
    box-sizing: border-box;
    width: 310px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
    padding: 20px;
    border-radius: 20px;
    background: #fff;
    font-size: 14px;
  }
  aside h1,
  aside h2 {
    font:
      18px Pretendard-Bold,
      system-ui,
      sans-serif;
    margin: 0 0 12px;
  }
  aside h2 {
    margin: 18px 0 8px;
    font-size: 14px;
    color: #4a4d66;
  }
  aside label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-top: 6px;
  }
  aside select {
    width: 160px;
    padding: 6px;
    border: 1px solid #dcddea;
    border-radius: 10px;
    background: #fff;
  }
  aside button {
    margin: 0 4px 4px 0;
    padding: 8px 10px;
    border: 0;
    border-radius: 10px;
    background: #eeedfd;
    color: #3f34c0;
    cursor: pointer;
  }
  aside ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  aside li {
    margin-top: 6px;
    padding: 10px;
    border-radius: 10px;
    background: #f5f5fa;
    overflow-wrap: anywhere;
  }
}
