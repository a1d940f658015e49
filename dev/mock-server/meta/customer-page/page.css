* {
  box-sizing: border-box;
  font: inherit;
  margin: 0;
}
body {
  background: #dfe3ea;
  color: #111827;
  font:
    15px/1.35 system-ui,
    sans-serif;
}
main {
  background: #f3f4f6;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: auto;
  max-width: 440px;
}
header {
  background: #046c4e;
  color: white;
  display: grid;
  gap: 8px;
  grid-template-columns: 1fr 1fr;
  padding: 16px;
}
h1 {
  font-size: 20px;
  font-weight: 700;
}
h1,
.wide {
  grid-column: span 2;
}
label {
  font-size: 13px;
}
input,
select {
  background: white;
  border: 1px solid #838b99;
  border-radius: 12px;
  font-size: 16px;
  padding: 10px;
  width: 100%;
}
#thread {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  list-style: none;
  overflow-y: auto;
  padding: 16px;
}
li {
  border-radius: 16px;
  max-width: 82%;
  overflow-wrap: anywhere;
  padding: 8px 12px;
  white-space: pre-wrap;
}
li.customer {
  align-self: flex-end;
  background: #dcf5e9;
}
li.business {
  align-self: flex-start;
  background: white;
}
li img {
  display: block;
}
li button {
  display: block;
  margin-top: 8px;
  width: 100%;
}
#error {
  color: #b91c1c;
  padding: 0 16px;
}
form {
  background: white;
  display: flex;
  gap: 8px;
  padding: 12px;
}
button {
  background: #046c4e;
  border: 0;
  border-radius: 22px;
  color: white;
  cursor: pointer;
  font-weight: 600;
  padding: 10px 20px;
}
li button.action {
  background: none;
  color: #4b5563;
  display: inline;
  font-size: 12px;
  margin: 0 10px 0 0;
  padding: 0;
  width: auto;
}
