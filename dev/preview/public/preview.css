body {
  display: flex;
  justify-content: center;
  gap: 32px;
  box-sizing: border-box;
  height: 100vh;
  margin: 0;
  padding: 16px;
  background: #dde3ea;
  color: #242424;
  font:
    14px/1.4 Mulish-Regular,
    Pretendard-Regular;
}

#phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #14222f;
  border-radius: 36px;
  background: white;
}

#panel {
  overflow-y: auto;
}

.column {
  width: 380px;
  max-width: 100%;
}

/* In a wide window the printer stands beside the rest, so its paper is in view. */
@media (min-width: 1260px) {
  #panel > div {
    display: flex;
    gap: 12px;
  }
}

details {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: white;
}

summary {
  color: #233e55;
  font-family: Mulish-Bold;
  cursor: pointer;
}

.rows {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  overflow-wrap: anywhere;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.note {
  color: #595a5c;
  font-size: 12px;
}

button,
select,
input[type='text'] {
  padding: 6px 10px;
  border: 1px solid #d5dce4;
  border-radius: 8px;
  background: #ecf1f7;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

button:hover {
  border-color: #233e55;
}

/* In a narrow window the phone fills it, and the panel follows below. */
@media (max-width: 860px) {
  body {
    display: block;
    height: auto;
    padding: 0;
  }

  #phone {
    display: block;
    width: 100%;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }

  #panel {
    padding: 16px;
  }
}
